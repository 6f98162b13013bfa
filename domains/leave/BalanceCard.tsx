import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Column, Row } from '@/components/base/Stack';
import { ProgressRing } from '@/components/meters/ProgressRing';
import type { LeaveBalanceList } from '@/core/api/generated/endpoints';
import { joinDetails, pluralize } from '@/core/format/text';
import { useToday } from '@/core/session/clock';

import { findBalance, getYear } from './leaveRules';

/** This year's balance. `variant` is hero where the balance is the screen's subject. */
export function BalanceCard({ balances, variant }: { balances: LeaveBalanceList; variant: 'hero' | 'plain' }) {
  const year = getYear(useToday());
  const { balance, pendingDays } = findBalance(balances, year);
  const isHero = variant === 'hero';
  return (
    <Card variant={variant}>
      <Row accessible gap="card">
        <ProgressRing
          size={isHero ? 84 : 56}
          color={isHero ? 'onPrimary' : 'primary'}
          percentage={(balance / balances.allowance) * 100}
          label={String(balance)}
        />
        <Column gap="none" grow>
          <AppText
            variant={isHero ? 'figure' : 'heading'}
            color={isHero ? 'onPrimary' : 'text'}
          >{`${pluralize(balance, 'day')} left`}</AppText>
          <AppText variant="caption" color={isHero ? 'onPrimaryMuted' : 'muted'}>
            {joinDetails(
              `${balances.allowance - balance} of ${balances.allowance} used in ${year}`,
              pendingDays > 0 && `${pendingDays} pending`,
            )}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
