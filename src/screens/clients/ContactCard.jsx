import {View} from 'react-native';
import {IconButton} from '../../components/Buttons';
import {Card} from '../../components/Card';
import {Glyph} from '../../components/Glyph';
import {layout} from '../../components/layout';
import {Touch} from '../../components/Touch';
import {Txt} from '../../components/Txt';
import {callLink, mailLink, smsLink} from '../../domain/clients';
import {useWords} from '../../hooks/useWords';
import {openLink} from '../../services/device/links';
import {showToast} from '../../services/toast';

function Detail({icon, text, label, onPress}) {
  const Frame = onPress ? Touch : View;
  return (
    <Frame
      aria-label={label && `${label} ${text}`}
      onPress={onPress}
      style={[layout.row, onPress && layout.fill]}>
      <Glyph name={icon} tone={onPress ? 'low' : 'muted'} />
      <Txt tone={onPress ? 'low' : 'text'} style={layout.fill}>
        {text}
      </Txt>
    </Frame>
  );
}

export function ContactCard({
  client: {name, organisation, phone, email, address, notes},
}) {
  const {t} = useWords();
  const open = (url, failure) => async () => {
    if (!(await openLink(url))) showToast(failure, {error: true});
  };
  return (
    <Card>
      <Txt type="title" role="heading">
        {name}
      </Txt>
      {organisation !== '' && <Detail icon="domain" text={organisation} />}
      {phone !== '' && (
        <View style={layout.row}>
          <Detail
            icon="phone-outline"
            text={phone}
            label={t('clients.call')}
            onPress={open(callLink(phone), t('clients.noPhoneApp'))}
          />
          <IconButton
            kind="soft"
            icon="message-text-outline"
            label={t('clients.sms')}
            onPress={open(smsLink(phone), t('clients.noSmsApp'))}
          />
        </View>
      )}
      {email !== '' && (
        <View style={layout.row}>
          <Detail
            icon="email-outline"
            text={email}
            label={t('field.email')}
            onPress={open(mailLink(email), t('clients.noMailApp'))}
          />
        </View>
      )}
      {address !== '' && <Detail icon="map-marker-outline" text={address} />}
      {notes !== '' && <Detail icon="note-text-outline" text={notes} />}
    </Card>
  );
}
