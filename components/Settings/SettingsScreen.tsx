import type { ReactNode } from 'react';
import { ScreenScrollView } from '@/components/Layout/ScreenScrollView';
import { SectionHeader } from '@/components/Layout/SectionHeader';
import { TabScreen } from '@/components/Layout/TabScreen';
import { ListRow } from '@/components/List/ListRow';
import { RowGroup } from '@/components/List/RowGroup';
import { PlanSection } from '@/components/Settings/PlanSection';
import { RouteRow } from '@/components/Settings/RouteRow';
import { StorageHealthNotice } from '@/components/Settings/StorageHealthNotice';
import { UnitsRow } from '@/components/Settings/UnitsRow';
import { useResetCalibration } from '@/hooks/settings/useResetCalibration';
import { useServices } from '@/hooks/useServices';
import { useStoredValue } from '@/hooks/useStoredValue';
import { torchCalibrationStore } from '@/store/torch-calibration-store';

export function SettingsScreen(): ReactNode {
  const { appVersion } = useServices().deviceInfo;
  const hasCalibration = useStoredValue(torchCalibrationStore) !== null;
  const confirmReset = useResetCalibration();
  return (
    <TabScreen title="Settings">
      <ScreenScrollView>
        <StorageHealthNotice />
        <PlanSection />

        <SectionHeader title="Your work" />
        <RowGroup>
          <RouteRow icon="time-outline" title="Recent scans" href="/scans" />
          <RouteRow icon="receipt-outline" title="Sample orders" href="/orders" />
          <RouteRow icon="alarm-outline" title="Reminders" href="/reminders" />
          <RouteRow
            icon="archive-outline"
            title="Backup"
            subtitle="Your palettes live only on this phone"
            href="/backup"
          />
        </RowGroup>

        <SectionHeader title="Measuring" />
        <RowGroup>
          <UnitsRow />
          <ListRow
            icon="contrast-outline"
            title="Reset calibration"
            subtitle={hasCalibration ? 'A flash calibration is saved' : 'No calibration is saved'}
            hasChevron={false}
            onPress={confirmReset}
          />
        </RowGroup>

        <SectionHeader title="About" />
        <RowGroup>
          <RouteRow
            icon="shield-checkmark-outline"
            title="Privacy"
            subtitle="No tracking. Scans stay on this phone."
            href="/privacy"
          />
          <RouteRow icon="document-text-outline" title="Terms" href="/terms" />
          <RouteRow icon="library-outline" title="Data credits" href="/credits" />
          <ListRow icon="information-circle-outline" title="Version" value={appVersion} />
        </RowGroup>
      </ScreenScrollView>
    </TabScreen>
  );
}
