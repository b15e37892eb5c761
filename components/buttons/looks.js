/** The palette roles of each kind of button. */
export const LOOKS = {
  primary: {fill: 'accent', tone: 'onAccent'},
  danger: {fill: 'danger', tone: 'onDanger'},
  quiet: {fill: 'well', tone: 'link'},
  raised: {fill: 'card', tone: 'link'},
  bare: {tone: 'link'},
  ink: {tone: 'ink'},
  soft: {tone: 'softInk'},
};
