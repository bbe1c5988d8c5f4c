import type { ReactNode } from 'react';
import { View } from 'react-native';
import { HEADING_GAP } from '../../hooks/use-text-pages';
import type { TextPage } from '../../services/text/paginate-text';
import type { TextColor } from '../../theme';
import { PersonText } from './person-text';

interface PageTextProps {
  page: TextPage;
  fontSize: number;
  isCentered?: boolean;
  titleColor?: TextColor;
}

export function PageText({
  page: { title, caption, body },
  fontSize,
  isCentered = false,
  titleColor = 'primary',
}: PageTextProps): ReactNode {
  const textProps = { fontSize, className: isCentered ? 'text-center' : 'text-left' };
  return (
    <View style={{ gap: HEADING_GAP }}>
      {title || caption ? (
        <View>
          {title ? (
            <PersonText role="heading" color={titleColor} {...textProps}>
              {title}
            </PersonText>
          ) : null}
          {caption ? (
            <PersonText color="secondary" isBold={false} {...textProps}>
              {caption}
            </PersonText>
          ) : null}
        </View>
      ) : null}
      {body ? (
        <PersonText isBold={false} {...textProps}>
          {body}
        </PersonText>
      ) : null}
    </View>
  );
}
