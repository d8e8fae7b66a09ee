import { REPORT_REASONS, type ReportReason } from '@call-link/core/protocol/api.ts';
import Ban from 'lucide-react-native/icons/ban';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ScreenProps } from '../navigation/routes.ts';
import { Button } from '../ui/button.tsx';
import { Group } from '../ui/group.tsx';
import { PageHeading } from '../ui/page-heading.tsx';
import { RadioRow } from '../ui/row.tsx';
import { Screen } from '../ui/screen.tsx';
import { useServices } from '../ui/services-context.ts';
import { showSuccessToast } from '../ui/toast.tsx';
import { useAction } from '../ui/use-action.ts';

const REASON_LABELS: Record<ReportReason, string> = {
  spam: 'Spam',
  harassment: 'Harassment',
  threat: 'Threat',
  other: 'Other',
};

/** Report & block, for a call in progress and for one in the history. */
export function ReportScreen({ route, navigation }: ScreenProps<'Report'>): ReactNode {
  const { calls } = useServices();
  const { callId, linkName } = route.params;
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);

  const reportAction = useAction(async () => {
    if (selectedReason === null) return;
    await calls.reportAndBlock(callId, selectedReason);
    navigation.popToTop();
    showSuccessToast('Reported. The link is deleted.');
  });

  return (
    <Screen
      footer={
        <Button
          label="Report & block"
          variant="destructive"
          isDisabled={selectedReason === null}
          isPending={reportAction.isPending}
          onPress={reportAction.run}
        />
      }
    >
      <PageHeading
        icon={Ban}
        tone="danger"
        title="What happened?"
        message={`This deletes “${linkName}” and ends any call on it. The caller is not told why.`}
      />
      <View role="radiogroup" aria-label="Reason">
        <Group footer="A report never includes audio. If you are in danger, call emergency services from your phone’s dialer.">
          {REPORT_REASONS.map((reason) => (
            <RadioRow
              key={reason}
              label={REASON_LABELS[reason]}
              isSelected={reason === selectedReason}
              onSelect={() => setSelectedReason(reason)}
            />
          ))}
        </Group>
      </View>
    </Screen>
  );
}
