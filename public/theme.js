// Runs before the page first paints, so that a chosen theme is there from the start.
try {
  document.documentElement.dataset.theme = localStorage.getItem('theme') ?? 'system';
} catch {
  // With storage blocked, the page matches the device.
}
