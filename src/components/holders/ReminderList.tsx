import type {ReactElement} from 'react';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import {getReminders, type Deadline} from '../../rules/reminders';
import type {Tone} from '../../theme/tokens';
import {getLocalDate} from '../../timeline/localDates';
import type {CardHolder} from '../../timeline/types';
import {IconTile} from '../IconTile';
import {ListGroup} from '../ListGroup';
import {ListRow} from '../ListRow';
import {formatExpiryDate} from './holderTexts';

const TONE_BY_STATE: Record<Deadline['state'], Tone> = {
  passed: 'error',
  near: 'caution',
  distant: 'accent',
};

/** The next download's deadline, and the card's expiry once it is near. */
export function ReminderList({holder}: {holder: CardHolder}): ReactElement {
  const formatter = useFormatter();
  const {t, formatDate, timeZone} = formatter;
  const {download, expiry} = getReminders(holder, useCurrentTime());
  return (
    <ListGroup>
      {download && (
        <ListRow
          leading={<IconTile icon="download-outline" tone={TONE_BY_STATE[download.state]} />}
          title={t(
            download.state === 'passed'
              ? 'holders.concerns.downloadOverdue'
              : 'holders.nextDownload',
          )}
          subtitle={t('holders.downloadInterval')}
          figure={formatDate(getLocalDate(download.time, timeZone))}
        />
      )}
      {expiry && expiry.state !== 'distant' && (
        <ListRow
          leading={<IconTile icon="card-outline" tone={TONE_BY_STATE[expiry.state]} />}
          title={t(
            expiry.state === 'passed' ? 'holders.concerns.cardExpired' : 'holders.cardExpires',
          )}
          subtitle={t('holders.renewalAdvice')}
          figure={formatExpiryDate(formatter, holder)}
        />
      )}
    </ListGroup>
  );
}
