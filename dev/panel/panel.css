#panel {
  display: none;
}

/* In a wide window the body is the phone, so that popups stay inside its frame too. */
@media (min-width: 900px) and (hover: hover), (min-width: 1240px) {
  html {
    display: grid;
    place-items: center;
    background: #16302d;
  }

  body {
    width: 390px;
    max-height: min(844px, 100vh - 48px);
    border: 10px solid #060c0b;
    border-radius: 36px;
    box-shadow: 0 20px 60px #0008;
    transform: translateX(-150px);
  }

  #panel {
    display: grid;
    gap: 14px;
    left: calc(50% + 95px);
    width: 240px;
    margin-inline: 0;
    padding: 20px;
    border: 0;
    border-radius: 14px;
    background: #f2f6f5;
    color: #1f2d33;
    font: 15px Figtree-Regular;
    accent-color: #0f7a72;
  }
}

#panel h2 {
  margin: 0;
  font: 18px Literata-SemiBold;
}

#panel p {
  margin: 0;
  color: #44545c;
  font-size: 13px;
}

#panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

#panel :is(input, button) {
  padding: 6px 8px;
  border: 1px solid #b4cac3;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}
