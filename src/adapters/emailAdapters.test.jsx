import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { createTheme, ThemeContext } from '../theme/useTheme';
import EmailWebView from './EmailWebView';
import RichTextEditor from './RichTextEditor';

describe('EmailWebView', () => {
  function renderWebView(onOpenUrl) {
    render(<EmailWebView html="<p>Hi</p>" label="Email" onOpenUrl={onOpenUrl} />);
    return screen.getByLabelText('Email').props;
  }

  test('runs no script', () => {
    expect(renderWebView().javaScriptEnabled).toBe(false);
  });

  test.each([
    ['https://shop.example', 1],
    ['intent://scan', 0],
  ])('does not navigate to %s, and opens it %i times', (url, expectedCount) => {
    const onOpenUrl = jest.fn();

    expect(renderWebView(onOpenUrl).onShouldStartLoadWithRequest({ url })).toBe(false);
    expect(onOpenUrl).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('RichTextEditor', () => {
  function renderEditor(props) {
    const postMessage = jest.fn();
    render(
      <ThemeContext value={createTheme({ isDark: false, direction: 'ltr' })}>
        <RichTextEditor label="Email" {...props} />
      </ThemeContext>,
      { createNodeMock: () => ({ postMessage }) },
    );
    fireEvent(screen.getByLabelText('Email'), 'load');
    return postMessage;
  }

  test.each([
    ['CONTENT_CHANGE', 'onChangeHtml', '<b>Hi</b>'],
    ['SELECTION_CHANGE', 'onChangeFormats', ['bold']],
  ])('reports %s to %s', (type, callbackName, data) => {
    const callback = jest.fn();
    renderEditor({ [callbackName]: callback });

    fireEvent(screen.getByLabelText('Email'), 'message', { nativeEvent: { data: JSON.stringify({ type, data }) } });

    expect(callback).toHaveBeenCalledWith(data);
  });

  test('sends a format to the page', () => {
    const ref = createRef();
    const postMessage = renderEditor({ ref });

    ref.current.toggleFormat('orderedList');

    expect(JSON.parse(postMessage.mock.lastCall[0])).toEqual({ type: 'orderedList', name: 'result' });
  });
});
