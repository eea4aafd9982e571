import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { TextInput } from 'react-native';
import { WebView } from 'react-native-webview';

import { renderScreen } from '@/tests/renderScreen';

import { Formula } from './Formula';

function getWebViewProps() {
  return screen.UNSAFE_getByType(WebView).props;
}

test('native text is shown and read out until KaTeX has drawn', async () => {
  await renderScreen(<Formula latex={'x^{2} = \\hl{4}'} />);

  expect(screen.getByText('x² = 4')).toBeVisible();
  expect(screen.getByLabelText('x² = 4')).toBeOnTheScreen();
});

test('the formula takes the size that KaTeX reports', async () => {
  await renderScreen(<Formula latex="x = 1" />);

  await act(async () =>
    getWebViewProps().onMessage({ nativeEvent: { data: '{"width":60,"height":30}' } }),
  );

  expect(screen.getByLabelText('x = 1')).toHaveStyle({ width: 60, height: 30 });
  expect(screen.getByText('x = 1')).not.toBeVisible();
});

test('formula text is absent from the document and inert in the script', async () => {
  await renderScreen(<Formula latex={'</script><script>injected("1")'} />);

  const { source, injectedJavaScript } = getWebViewProps();

  expect(source.html.includes('injected(')).toBe(false);
  expect(injectedJavaScript).toContain(
    'katex.render("\\u003c/script>\\u003cscript>injected(\\"1\\")", ',
  );
});

test('a formula with a link never reaches the WebView', async () => {
  await renderScreen(<Formula latex={'\\href{https://stepwell.test}{x}'} />);

  expect(screen.UNSAFE_queryByType(WebView)).toBeNull();
});

test.each([
  ['about:blank', true],
  ['https://stepwell.test', false],
  ['stepwell://settings', false],
])('permission to load %s is %s', async (url, expected) => {
  await renderScreen(<Formula latex="x" />);

  expect(getWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(expected);
});

function TypedFormula() {
  const [latex, setLatex] = useState('x');
  return (
    <>
      <TextInput aria-label="Answer" onChangeText={setLatex} />
      <Formula latex={latex} />
    </>
  );
}

test('a changing formula starts a WebView only once typing has paused', async () => {
  await renderScreen(<TypedFormula />);

  fireEvent.changeText(screen.getByLabelText('Answer'), 'x^2');
  expect(screen.UNSAFE_queryByType(WebView)).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(400));
  expect(getWebViewProps().injectedJavaScript).toContain('katex.render("x^2"');
});
