import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { convertToPlainText } from '@/lib/math/richText';

import { InlineRichText } from './InlineRichText';
import { RichText } from './RichText';
import { Button } from '../Button';

const MAX_UNCOLLAPSED_LENGTH = 320;
const COLLAPSED_LINE_COUNT = 5;

/** A long question starts collapsed, so that the warning or answer below it is on screen. */
export function QuestionText(props: ComponentProps<typeof RichText>) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { text, weight } = props;
  if (convertToPlainText(text).length <= MAX_UNCOLLAPSED_LENGTH) return <RichText {...props} />;

  return (
    <View>
      {isExpanded ? (
        <RichText {...props} align="left" />
      ) : (
        <InlineRichText text={text} weight={weight} numberOfLines={COLLAPSED_LINE_COUNT} />
      )}
      <Button
        variant="text"
        size="small"
        label={t(isExpanded ? 'math.question.collapse' : 'math.question.expand')}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        className="-mb-2 self-start px-0"
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </View>
  );
}
