import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {plainCardLines} from '../../domain/lists/plainText';
import {dollars} from '../../domain/money';
import {countOf} from '../../domain/wording';
import {useSession} from '../../hooks/useAccount';
import {useShareLink} from '../../hooks/useShareLink';
import {useWishlist} from '../../hooks/useWishlists';
import {shareText} from '../../platform/sharing';
import {attempt, showToast} from '../../stores/toast';
import ShareLinkPanel from '../account/ShareLinkPanel';
import AppText from '../AppText';
import Button from '../Button';
import Notice from '../Notice';
import Sheet from '../Sheet';
import {useSheet} from '../useSheet';

interface Props {
  wishlistId: string;
  onClosed: () => void;
}

const ShareWishlistSheet = ({wishlistId, onClosed}: Props) => {
  const sheet = useSheet();
  const navigation = useNavigation();
  const session = useSession();
  const wishlist = useWishlist(wishlistId).data;
  const link = useShareLink(wishlistId);

  const handleShare = (): Promise<boolean> =>
    attempt(async () => {
      const {name, lines} = wishlist!;
      const text = [name, plainCardLines(lines), link.url].filter(Boolean).join('\n\n');
      if ((await shareText({title: name, text})) === 'copied') {
        showToast({message: 'Wishlist copied.'});
      }
    });

  return (
    <Sheet
      control={sheet}
      title="Share wishlist"
      onClosed={onClosed}
      footer={
        <Button
          label={link.url ? 'Share list and link' : 'Share list as text'}
          icon="share-variant"
          disabled={!wishlist}
          onPress={handleShare}
          style={styles.grow}
        />
      }>
      {wishlist && (
        <AppText>
          {wishlist.name} · {countOf(wishlist.copies, 'card')} · {dollars(wishlist.totalCents)}
        </AppText>
      )}
      {session ? (
        <ShareLinkPanel link={link} />
      ) : (
        <Notice text="Sign in to add a link that stays up to date.">
          <Button
            label="Sign in"
            kind="plain"
            onPress={() => sheet.close(() => navigation.navigate('Account'))}
          />
        </Notice>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({grow: {flex: 1}});

export default ShareWishlistSheet;
