import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card/Card';
import type { IconName } from '@/components/Icon/Icon';
import { IconCircle } from '@/components/Icon/IconCircle';
import { AppText } from '@/components/Text/AppText';
import { TRIAL_REMINDER_LEAD_DAYS } from '@/constants/billing';
import { COLORS, SPACING } from '@/constants/design';

interface TimelineStepProps {
  readonly icon: IconName;
  readonly title: string;
  readonly detail: string;
  readonly isLast?: boolean;
}

function TimelineStep({ icon, title, detail, isLast = false }: TimelineStepProps): ReactNode {
  return (
    <View accessible role="listitem" style={styles.step}>
      <View style={styles.marker}>
        <IconCircle icon={icon} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color={COLORS.textSecondary}>
          {detail}
        </AppText>
      </View>
    </View>
  );
}

interface TrialTimelineProps {
  readonly trialDays: number;
  readonly displayPrice: string;
}

export function TrialTimeline({ trialDays, displayPrice }: TrialTimelineProps): ReactNode {
  return (
    <Card isPadded>
      <View role="list" aria-label="Trial timeline">
        <TimelineStep icon="lock-open" title="Today" detail="Everything in Plus, free" />
        <TimelineStep
          icon="notifications"
          title={`Day ${trialDays - TRIAL_REMINDER_LEAD_DAYS}`}
          detail="We remind you the trial is ending"
        />
        <TimelineStep
          icon="card"
          title={`Day ${trialDays}`}
          detail={`${displayPrice} is charged unless you cancel`}
          isLast
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: SPACING.md },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, opacity: 0.22, backgroundColor: COLORS.accent },
  text: { flex: 1 },
  spaced: { paddingBottom: 14 },
});
