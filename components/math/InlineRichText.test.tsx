import { render, screen } from '@testing-library/react-native';

import { InlineRichText } from './InlineRichText';

test('a search term is highlighted within the line', () => {
  render(<InlineRichText text={'Solve\n$$x^2 = 4$$'} highlightTerms={['solve']} />);

  expect(screen.getByText('Solve x² = 4')).toBeOnTheScreen();
  expect(screen.getByText('Solve')).toHaveStyle({ backgroundColor: '#FDE68A' });
});
