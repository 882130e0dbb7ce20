import {useState} from 'react';
import {Card} from '../../components/Card';
import {EventFacts} from '../../components/EventFacts';
import {Touch} from '../../components/Touch';
import {Txt} from '../../components/Txt';
import {useToday} from '../../hooks/useClock';
import {useIsShort} from '../../hooks/useLook';

export function EventSummary({event}) {
  const short = useIsShort();
  const [expanded, setExpanded] = useState(false);
  return (
    <Card>
      <EventFacts full tight={short} event={event} today={useToday()} />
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
