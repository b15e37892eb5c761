import {View} from 'react-native';
import {themedStyles} from '../../styles/theme.js';

export function Rule({style}) {
  return <View style={[useStyles().rule, style]} />;
}

const useStyles = themedStyles(palette => ({
  rule: {height: 1, backgroundColor: palette.line},
}));
