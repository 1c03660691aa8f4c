import {fireEvent, render, screen} from '@testing-library/react-native';
import CostSymbols from './CostSymbols';
import SymbolText from './SymbolText';

jest.mock('../../platform/keyValue', () => ({settingsStore: {getItem: () => null}}));

test("a phone's screen reader hears the whole text, with its symbols as words", () => {
  render(<SymbolText text="{T}: Add {G}{NEW}." />);
  expect(screen.getByLabelText('tap: Add green mana, NEW.')).toHaveTextContent(': Add {NEW}.');
});

test('a marked word can be tapped', () => {
  const onPress = jest.fn();
  render(<SymbolText text="{2}: Gain flying." marks={[{start: 10, end: 16, onPress}]} />);
  fireEvent.press(screen.getByRole('link', {name: 'flying'}));
  expect(onPress).toHaveBeenCalledTimes(1);
});

test("a split card's costs are spoken as one choice", () => {
  render(<CostSymbols cost="{1}{U} // {B}" />);
  expect(screen.getByLabelText('Cost: 1 generic mana, blue mana; or black mana')).toBeTruthy();
});
