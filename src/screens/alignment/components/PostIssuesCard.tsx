import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {KilometerBadge} from '../../../components/KilometerBadge';
import {TruncatedList} from '../../../components/TruncatedList';
import {AppText, Badge, Card, Divider, Row, SectionHeader, Stack} from '../../../components/ui';
import {formatPosition} from '../../../domain/coordinates';
import {createStylesHook} from '../../../theme';
import type {ReferencePost} from '../../../types/api';

type PostWithIssue = Required<ReferencePost> & {key: string};

/** The posts that disagree with the line or their neighbors. Renders nothing without any. */
export function PostIssuesCard({posts}: {posts: ReferencePost[]}): ReactElement | null {
  const styles = useStyles();
  const {t} = useTranslation();
  const postsWithIssue = posts.flatMap(({issue, ...post}, index) =>
    issue ? [{...post, issue, key: String(index)}] : [],
  );
  const count = postsWithIssue.length;
  if (count === 0) {
    return null;
  }
  const title = t('alignment.issues.title', {count});

  return (
    <Card style={styles.card}>
      <SectionHeader title={title} caption={t('alignment.issues.caption')} />
      <TruncatedList
        title={title}
        items={postsWithIssue}
        getKey={post => post.key}
        renderItem={post => <PostIssueRow post={post} />}
        Separator={Divider}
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

const useStyles = createStylesHook(({spacing}) => ({
  card: {gap: spacing.xs},
  row: {paddingVertical: spacing.md},
}));
