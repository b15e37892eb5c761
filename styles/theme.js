import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {PALETTES} from './palettes.js';

/** 'light' or 'dark'. */
export const SchemeContext = createContext('light');

export const useScheme = () => useContext(SchemeContext);

export const usePalette = () => PALETTES[useScheme()];

/** Makes a hook that returns `describe(palette)` as a style sheet, built once per palette. */
export function themedStyles(describe) {
  const sheets = {};
  return function useStyles() {
    const scheme = useScheme();
    sheets[scheme] ??= StyleSheet.create(describe(PALETTES[scheme]));
    return sheets[scheme];
  };
}

const styleEachRole = property => palette =>
  Object.fromEntries(
    Object.entries(palette).map(([role, value]) => [role, {[property]: value}]),
  );

/** A text-colour style for each palette role. */
export const useTones = themedStyles(styleEachRole('color'));

/** A background style for each palette role. */
export const useFills = themedStyles(styleEachRole('backgroundColor'));
