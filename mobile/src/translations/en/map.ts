export const map = {
  attribution: '© OpenStreetMap contributors',
  unsupported: 'This phone can’t draw the map. Updating its system may help.',
};
