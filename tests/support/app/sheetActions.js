import { fireEvent, screen, waitFor } from '@testing-library/react-native';

// Under Jest a closed sheet can stay mounted, so these take the element that `openSheet` adds.
async function findAddedElement(openSheet, queryElements) {
  const earlierElements = queryElements();
  await openSheet();
  return waitFor(() => {
    const element = queryElements().find((candidate) => !earlierElements.includes(candidate));
    expect(element).toBeDefined();
    return element;
  });
}

export async function chooseInSheet(openSheet, text) {
  fireEvent.press(await findAddedElement(openSheet, () => screen.queryAllByText(text)));
}

/** `time` has the format YYYY-MM-DD HH:mm. */
export async function pickDateTime(openPicker, time) {
  fireEvent.changeText(await findAddedElement(openPicker, () => screen.queryAllByLabelText('YYYY-MM-DD HH:mm')), time);
  fireEvent.press(screen.getAllByLabelText('Done').at(-1));
}
