import {Text} from 'react-native';
import {useTones} from '../../styles/theme.js';
import {useTypeScale} from '../../styles/typography.js';

/** Text in one of the type scale's named styles (`variant`) and one of the palette's roles (`tone`). */
export function Typeset({variant = 'plain', tone = 'ink', style, ...props}) {
  const type = useTypeScale();
  const tones = useTones();
  return <Text {...props} style={[type[variant], tones[tone], style]} />;
}
