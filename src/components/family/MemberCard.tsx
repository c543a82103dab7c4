import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatYearsDelta } from '@/components/bioAge/ageDelta';
import { ScoreRing } from '@/components/charts/ScoreRing';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { Divider } from '@/components/ui/Divider';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { LocalDate } from '@/domain/records';
import { isCheckupDue } from '@/domain/reminders/checkup';
import type { MemberStatus } from '@/storage/queries/memberStatus';
import type { UnsavedReport } from '@/storage/repositories/reportDrafts';
import { MIN_TARGET_SIZE, spacing } from '@/theme/metrics';

import { EarlierWarnings } from './EarlierWarnings';
import { formatAge } from './memberText';
import { getAttentionBadge, getLogBadge, type StatusBadge } from './statusBadges';
import { UnsavedReportRow } from './UnsavedReportRow';

const CHECKUP_BADGE: StatusBadge = { label: 'Checkup due', tone: 'moderate', icon: 'calendar' };

interface MemberCardProps {
  status: MemberStatus;
  today: LocalDate;
  unsavedReports: UnsavedReport[];
  onNudge: () => void;
}

function formatSubtitle({ member, bioAge }: MemberStatus, today: LocalDate): string {
  const identity = member.isOwn ? 'You' : formatAge(member.birthDate, today);
  return bioAge.status === 'ready' ? `${identity} · Biological age ${formatYearsDelta(bioAge.deltaYears)}` : identity;
}

function listBadges({ member, attention, isLoggedToday }: MemberStatus, today: LocalDate): StatusBadge[] {
  return [
    getAttentionBadge(attention),
    getLogBadge(isLoggedToday),
    ...(isCheckupDue(member, today) ? [CHECKUP_BADGE] : []),
  ];
}

export function MemberCard({ status, today, unsavedReports, onNudge }: MemberCardProps): ReactElement {
  const { member, vitality, attention } = status;
  const subtitle = formatSubtitle(status, today);
  const badges = listBadges(status, today);
  const scoreLabel = vitality ? `Vitality Score ${vitality.score}` : 'No Vitality Score yet';
  const openDashboard = (): void => router.navigate(`/member/${member.id}`);

  return (
    <View role="group" aria-label={member.name}>
      <Card isPadded={false} style={styles.card}>
        <Touchable label={`${member.name}, ${subtitle}, ${scoreLabel}`} onPress={openDashboard}>
          <Row gap={0} style={styles.summary}>
            <Avatar member={member} />
            <Column gap={2} isFlexible style={styles.titles}>
              <Text variant="cardTitle" numberOfLines={2}>
                {member.name}
              </Text>
              <Text variant="caption" color="secondary">
                {subtitle}
              </Text>
            </Column>
            <ScoreRing score={vitality?.score ?? null} size={54} />
          </Row>
        </Touchable>
        <Row style={styles.footer}>
          <Touchable label={badges.map(({ label }) => label).join(', ')} onPress={openDashboard} style={styles.badges}>
            <Row gap={6} isWrapping>
              {badges.map((badge) => (
                <Badge key={badge.label} {...badge} />
              ))}
            </Row>
          </Touchable>
          {member.isOwn ? (
            <Button
              label="Log"
              icon="add-circle-outline"
              variant="text"
              onPress={() => router.navigate(`/member/${member.id}/log`)}
            />
          ) : (
            <Button
              label="Nudge"
              accessibilityLabel={`Nudge ${member.name}`}
              icon="notifications-outline"
              variant="text"
              onPress={onNudge}
            />
          )}
        </Row>
        <EarlierWarnings markers={attention.earlierWarnings} />
        {unsavedReports.map((report) => (
          <View key={report.reportId}>
            <Divider />
            <UnsavedReportRow report={report} />
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg },
  summary: { paddingTop: 14 },
  titles: { marginLeft: spacing.md, marginRight: spacing.xs },
  footer: { paddingBottom: spacing.xs },
  badges: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingVertical: 10 },
});
