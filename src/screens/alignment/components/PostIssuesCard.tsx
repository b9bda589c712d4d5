import {Fragment, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {KilometerBadge} from '../../../components/KilometerBadge';
import {
  AppText,
  Badge,
  Button,
  Card,
  Divider,
  ListSheet,
  Row,
  SectionHeader,
  Stack,
} from '../../../components/ui';
import {formatPosition} from '../../../domain/coordinates';
import {createStylesHook} from '../../../theme';
import type {ReferencePost} from '../../../types/api';

type PostWithIssue = Required<ReferencePost> & {key: string};

const MAX_INLINE_POST_COUNT = 3;

/** The posts that disagree with the line or their neighbors. Renders nothing without any. */
export function PostIssuesCard({posts}: {posts: ReferencePost[]}): ReactElement | null {
  const {t} = useTranslation();
  const [isListOpen, setIsListOpen] = useState(false);
  const postsWithIssue = posts.flatMap(({issue, ...post}, index) =>
    issue ? [{...post, issue, key: String(index)}] : [],
  );
  const count = postsWithIssue.length;
  if (count === 0) {
    return null;
  }
  const title = t('alignment.issues.title', {count});

  return (
    <Card>
      <SectionHeader title={title} caption={t('alignment.issues.caption')} />
      <View>
        {postsWithIssue.slice(0, MAX_INLINE_POST_COUNT).map(post => (
          <Fragment key={post.key}>
            <Divider />
            <PostIssueRow post={post} />
          </Fragment>
        ))}
      </View>
      {count > MAX_INLINE_POST_COUNT && (
        <Button
          variant="tinted"
          label={t('alignment.issues.showAll', {value: count})}
          onPress={() => setIsListOpen(true)}
        />
      )}
      <ListSheet
        visible={isListOpen}
        title={title}
        items={postsWithIssue}
        getKey={post => post.key}
        renderItem={post => <PostIssueRow post={post} />}
        onClose={() => setIsListOpen(false)}
      />
    </Card>
  );
}

function PostIssueRow({post}: {post: PostWithIssue}): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  return (
    <Stack accessible gap="xs" style={styles.row}>
      <Row wrap justify="space-between">
        <KilometerBadge km={post.km} />
        <Badge
          tone={post.isUsed ? 'warning' : 'neutral'}
          label={t(post.isUsed ? 'alignment.issues.used' : 'alignment.issues.unused')}
        />
      </Row>
      <AppText>{t(`alignment.issues.${post.issue}`)}</AppText>
      <AppText variant="caption" color="textSecondary">
        {formatPosition(post)}
      </AppText>
    </Stack>
  );
}

const useStyles = createStylesHook(({spacing}) => ({row: {paddingVertical: spacing.md}}));
