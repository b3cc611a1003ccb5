/** Shown before the system's prompt, wherever the app raises it. */
export const PERMISSION_REASONS = {
  localNetwork: {
    title: 'See the devices on your network',
    message:
      'To find your devices, reach your router and wake computers, the app needs access to the local network. What it finds stays on this phone.',
  },
  location: {
    title: 'Show your Wi-Fi’s name',
    message:
      'Phones reveal the Wi-Fi name only to apps with precise location access. The app never reads where you are, and the name is never stored or sent.',
  },
};
