/** The drawn card and the full-screen viewer look the same in light and dark, as a card does. */
export const CARD_COLORS = {
  border: '#17140F',
  plate: '#F7F4EC',
  frames: {
    W: '#E3D5A3',
    U: '#5B9BD0',
    B: '#6E6670',
    R: '#D9705B',
    G: '#5E9E72',
    C: '#A9B0B5',
    multicolor: '#D4B75A',
  },
  viewerButton: 'rgba(50, 50, 50, 0.85)',
};
