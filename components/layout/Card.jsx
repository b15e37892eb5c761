import {View} from 'react-native';
import {GUTTER, RADIUS, SPACE} from '../../styles/metrics.js';
import {themedStyles} from '../../styles/theme.js';

export function Card({style, ...props}) {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = themedStyles(palette => ({
  card: {
    gap: SPACE.sm,
    padding: GUTTER,
    borderRadius: RADIUS,
    backgroundColor: palette.card,
    boxShadow: `0 1px 4px ${palette.shadow}`,
  },
}));
