import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card/Card';
import type { IconName } from '@/components/Icon/Icon';
import { IconCircle } from '@/components/Icon/IconCircle';
import { DetailScreen } from '@/components/Layout/DetailScreen';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { AppText } from '@/components/Text/AppText';
import { COLORS, SPACING } from '@/constants/design';

interface Article {
  readonly title: string;
  readonly headline: string;
  readonly summary: string;
  readonly sections: readonly {
    readonly icon: IconName;
    readonly title: string;
    readonly paragraphs: readonly string[];
  }[];
}

export function ArticleScreen({ article }: { readonly article: Article }): ReactNode {
  return (
    <DetailScreen title={article.title}>
      <ScreenScrollView tabIndex={0}>
        <View style={styles.introduction}>
          <AppText variant="display">{article.headline}</AppText>
          <AppText variant="lead" color={COLORS.textSecondary}>
            {article.summary}
          </AppText>
        </View>
        {article.sections.map(({ icon, title, paragraphs }) => (
          <Card key={title} isPadded>
            <View style={styles.heading}>
              <IconCircle icon={icon} />
              <AppText role="heading" variant="headline" style={styles.title}>
                {title}
              </AppText>
            </View>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} color={COLORS.textSecondary}>
                {paragraph}
              </AppText>
            ))}
          </Card>
        ))}
      </ScreenScrollView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
