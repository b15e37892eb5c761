import {Typeset} from '../../components/text/Typeset.jsx';

export const QuarterCredits = ({quarter}) =>
  quarter.credits.map(({name, value}, index) => (
    <Typeset key={index} variant="detail" tone="softInk">
      {`${name}: ${value}`}
    </Typeset>
  ));
