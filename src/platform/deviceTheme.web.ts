import type { DeviceTheme } from './deviceTheme.types';

// public/theme.js puts the stored choice here before the page first paints.
const page = document.documentElement.dataset;

export const deviceTheme: DeviceTheme = {
  atStart: page.theme === 'light' || page.theme === 'dark' ? page.theme : 'system',
  follow(choice) {
    page.theme = choice;
    try {
      if (choice === 'system') localStorage.removeItem('theme');
      else localStorage.setItem('theme', choice);
    } catch {
      // A browser that blocks storage keeps no session either, so it restarts on Welcome.
    }
  },
};
