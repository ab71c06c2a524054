/* Restyles the browser's text-only NativeTabs bar to resemble the phone's. */
div[class*='nativeTabsContainer'] {
  flex-direction: column-reverse;
}

[role='tabpanel'] {
  min-height: 0;
  outline: none;
}

[role='tablist'][aria-label='Main'] {
  position: static;
  transform: none;
  flex: none;
  align-self: center;
  width: min(100vw - 40px, 420px);
  max-width: none;
  height: 58px;
  margin: 4px 0 8px;
  padding: 4px;
  border-radius: 29px;
  box-shadow: 0 2px 10px rgb(0 0 0 / 22%);
}

[role='tablist'][aria-label='Main'] > [role='tab'] {
  --expo-router-tabs-font-size: 11px;
  --expo-router-tabs-font-weight: 600;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  padding: 0;
  border-radius: 25px;
}

[role='tablist'][aria-label='Main'] > [role='tab']::before {
  content: '';
  width: 24px;
  height: 24px;
  background: var(--expo-router-tabs-active-text-color);
  mask: var(--tab-icon) center / contain no-repeat;
}

[role='tablist'][aria-label='Main'] > :nth-child(1) {
  --tab-icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='1.8' stroke-linecap='round' stroke-linejoin='round'><path d='M8 3v1.5M2.5 8.5H4M4 4.5l1 1M12 4.5l-1 1M5.5 11a3.3 3.3 0 1 1 5.6-3M8 20a3.8 3.8 0 0 1 .6-7.5 5 5 0 0 1 9.7 1 3.3 3.3 0 0 1-.3 6.5z'/></svg>");
}

[role='tablist'][aria-label='Main'] > :nth-child(2) {
  --tab-icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='1.8' stroke-linecap='round' stroke-linejoin='round'><path d='M12 21.5c4.5-4 7.5-7.6 7.5-11.5a7.5 7.5 0 0 0-15 0c0 3.9 3 7.5 7.5 11.5z'/><circle cx='12' cy='10' r='2.7'/></svg>");
}

[role='tablist'][aria-label='Main'] > :nth-child(3) {
  --tab-icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='1.8' stroke-linecap='round' stroke-linejoin='round'><path d='M11 4H6a2 2 0 0 0-2 2v12a2 2 0 0 0 2 2h12a2 2 0 0 0 2-2v-5M9 15l1-4 8-8 3 3-8 8z'/></svg>");
}

[role='tablist'][aria-label='Main'] > :nth-child(4) {
  --tab-icon: url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='black' stroke-width='1.8' stroke-linecap='round' stroke-linejoin='round'><circle cx='12' cy='12' r='2.7'/><circle cx='12' cy='12' r='7'/><path stroke-width='3' d='M12 3v1M12 20v1M4.2 7.5l.9.5M18.9 16l.9.5M4.2 16.5l.9-.5M18.9 8l.9-.5'/></svg>");
}

/* Text fields draw their own focus outline, as on the phone. */
input,
textarea {
  outline: none;
}

/* The browser's Switch ignores thumbColor while it is on. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

/* Gesture Handler's web build sets touch-action to none, which stops a finger from scrolling. */
div[style*='touch-action: none'] {
  touch-action: pan-y !important;
}
