import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {usePalette} from '../../styles/theme.js';

/** A decorative icon. After using a new one, `npm run fonts` adds it to the icon font. */
export const Glyph = memo(({name, size = 24, tone = 'link'}) => (
  <MaterialDesignIcons
    aria-hidden
    name={name}
    size={size}
    color={usePalette()[tone]}
  />
));
