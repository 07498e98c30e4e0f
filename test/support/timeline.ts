export const timeline = (page) => page.getByRole('log', { name: 'Messages' });
export const rows = (page) => timeline(page).getByRole('article');

/** Scrolls a room to the top of what it has loaded. */
export const scrollToTop = (page) =>
  timeline(page).evaluate((log) => {
    const scroller = [...log.querySelectorAll('div')].find(
      (box) => getComputedStyle(box).overflowY === 'auto',
    );
    // From the very top no scroll event would come.
    scroller.scrollTop = scroller.scrollTop === 0 ? 1 : 0;
  });
