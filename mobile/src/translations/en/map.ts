export const map = {
  attribution: '© OpenStreetMap contributors',
  resizeSheet: 'Resize the panel',
  unsupported: 'This phone can’t draw the map. Updating its system may help.',
};
