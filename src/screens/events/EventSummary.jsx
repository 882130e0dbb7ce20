import {useState} from 'react';
import {Card} from '../../components/Card';
import {EventFacts} from '../../components/EventFacts';
import {Tag} from '../../components/Tag';
import {Touch} from '../../components/Touch';
import {Txt} from '../../components/Txt';
import {useToday} from '../../hooks/useClock';
import {useWords} from '../../hooks/useWords';

export function EventSummary({event}) {
  const {format} = useWords();
  const [expanded, setExpanded] = useState(false);
  return (
    <Card>
      <EventFacts full event={event} today={useToday()}>
        {event.feeMinor > 0 && (
          <Tag
            icon="cash"
            label={format.money(event.feeMinor, event.currency)}
          />
        )}
      </EventFacts>
      {event.notes !== '' && (
        <Touch aria-expanded={expanded} onPress={() => setExpanded(!expanded)}>
          <Txt
            type="small"
            tone="muted"
            numberOfLines={expanded ? undefined : 2}>
            {event.notes}
          </Txt>
        </Touch>
      )}
    </Card>
  );
}
