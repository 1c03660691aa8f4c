import {TAG_COLORS, type TagColor} from '../domain/tags';
import type {Scheme} from '.';

export interface TagShade {
  fill: string;
  /** For text on `fill`. */
  ink: string;
}

export const TAG_SHADES: Record<TagColor, Record<Scheme, TagShade>> = {
  blue: {light: {fill: '#DCEBFC', ink: '#0D55A8'}, dark: {fill: '#173554', ink: '#9CCBFA'}},
  green: {light: {fill: '#DDF2DE', ink: '#1F6B24'}, dark: {fill: '#1C3B21', ink: '#9BD89F'}},
  orange: {light: {fill: '#FFE6CC', ink: '#9C4600'}, dark: {fill: '#4A2C0E', ink: '#FFBE7A'}},
  purple: {light: {fill: '#EDE0F8', ink: '#6A2C9E'}, dark: {fill: '#38254D', ink: '#D5B3F5'}},
  red: {light: {fill: '#FCE0DE', ink: '#B01F1F'}, dark: {fill: '#4C2020', ink: '#FFA8A0'}},
  teal: {light: {fill: '#D3F1EE', ink: '#00665C'}, dark: {fill: '#123C39', ink: '#7FDBD0'}},
  pink: {light: {fill: '#FCDFEE', ink: '#A81863'}, dark: {fill: '#4A1E36', ink: '#F9A8D0'}},
  yellow: {light: {fill: '#FBF2BD', ink: '#6E5C00'}, dark: {fill: '#403910', ink: '#EEDD70'}},
  brown: {light: {fill: '#ECE1D9', ink: '#66432F'}, dark: {fill: '#3C2F27', ink: '#D9BBA6'}},
  grey: {light: {fill: '#E4E7E9', ink: '#455058'}, dark: {fill: '#33393D', ink: '#C9D1D6'}},
};

/** For dots and swatches, in both schemes. Inks are too dark to tell apart at that size. */
export const TAG_HUES: Record<TagColor, string> = {
  blue: '#42A5F5',
  green: '#4CAF50',
  orange: '#FB8C00',
  purple: '#A66BE0',
  red: '#EF5350',
  teal: '#1FB5A6',
  pink: '#F06FB0',
  yellow: '#E6C200',
  brown: '#A67B5B',
  grey: '#8A979F',
};

/** A colour that another client chose and this one does not know is drawn grey. */
const known = (color: string): TagColor => TAG_COLORS.find(each => each === color) ?? 'grey';

export const tagHue = (color: string): string => TAG_HUES[known(color)];

export const tagShade = (color: string, scheme: Scheme): TagShade =>
  TAG_SHADES[known(color)][scheme];
