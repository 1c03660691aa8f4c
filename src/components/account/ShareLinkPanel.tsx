import type {ShareLinkControl} from '../../hooks/useShareLink';
import {writeClipboard} from '../../platform/clipboard';
import {askToDestroy} from '../../stores/question';
import {attempt, showToast} from '../../stores/toast';
import AppText from '../AppText';
import Button from '../Button';
import Notice from '../Notice';
import Panel from '../Panel';

interface Props {
  link: ShareLinkControl;
}

const ShareLinkPanel = ({link}: Props) => {
  const {url, failure, isBusy} = link;

  const handleCopy = (): Promise<boolean> =>
    attempt(async () => {
      await writeClipboard(url!);
      showToast({message: 'Link copied.'});
    });

  const handleRevoke = async (): Promise<void> => {
    const warning = 'It stops working for everyone who has it. A new link would be different.';
    if (await askToDestroy('Revoke this link?', warning, 'Revoke')) {
      link.revoke();
    }
  };

  return (
    <Panel title="Read-only link" icon="link-variant">
      <AppText variant="secondary">
        Anyone with the link sees this list and its total, but not who you are.
      </AppText>
      {failure && <Notice tone="danger" text={failure} />}
      {url ? (
        <>
          <AppText variant="secondary" tone="text" selectable>
            {url}
          </AppText>
          <Button label="Copy link" kind="outline" icon="content-copy" onPress={handleCopy} />
          <Button label="Revoke link" kind="dangerOutline" busy={isBusy} onPress={handleRevoke} />
        </>
      ) : url === undefined && failure ? (
        <Button label="Retry" kind="outline" busy={isBusy} onPress={link.retry} />
      ) : (
        <Button label="Create link" kind="outline" busy={isBusy} onPress={link.create} />
      )}
    </Panel>
  );
};

export default ShareLinkPanel;
