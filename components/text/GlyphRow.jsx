import {StyleSheet, View} from 'react-native';
import {SPACE} from '../../styles/metrics.js';
import {Glyph} from './Glyph.jsx';
import {Typeset} from './Typeset.jsx';

/** An icon, its label, and optionally something at the far end. */
export function GlyphRow({icon, label, tone, role, children}) {
  return (
    <View style={styles.row}>
      <Glyph name={icon} tone={tone} />
      <Typeset variant="label" tone={tone} role={role} style={styles.label}>
        {label}
      </Typeset>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACE.md},
  label: {flex: 1},
});
