#notification {
  display: grid;
  gap: 2px;
  padding: 14px 14px 8px;
  border-radius: 18px;
  background: #24403d;
  color: #fff;
  accent-color: #7fd6ca;
}

#notification strong {
  margin-top: 6px;
  font: 16px Figtree-SemiBold;
}

#notification small {
  color: #c8dad3;
}

#panel #notification input {
  margin: 8px 0 0;
  padding: 0;
}

#notification > div {
  display: flex;
  justify-content: space-evenly;
}

#panel #notification button {
  width: 48px;
  height: 48px;
  border: 0;
  border-radius: 50%;
  background: none;
  cursor: pointer;
}

#panel #notification button:hover {
  background: #fff2;
}
