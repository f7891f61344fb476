export async function findCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Returns a function that sets the position of every finger on the screen, as real touch input. */
export async function openTouchscreen(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setTouchEmulationEnabled', { enabled: true, maxTouchPoints: 5 });
  let fingerCount = 0;
  return async (points) => {
    const type = ['touchEnd', 'touchMove', 'touchStart'][Math.sign(points.length - fingerCount) + 1];
    fingerCount = points.length;
    await session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  };
}
