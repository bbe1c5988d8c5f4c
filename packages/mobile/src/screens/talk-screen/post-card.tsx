import type { TalkPost } from '@anouta/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/card';
import { IconButton } from '../../components/icon-button';
import { IconLabel } from '../../components/icon-label';
import { PostByline } from '../../components/post-byline';
import { PostFooter } from '../../components/post-footer';
import { ReactionCard } from '../../components/reactions/reaction-card';
import type { ReactionDialogRequest } from '../../components/reactions/reaction-dialog';
import { Text } from '../../components/text';
import { useUser } from '../../stores/account-store';
import { SongLink } from './song-link';

interface MessageCardProps {
  post: TalkPost;
  onDeleteMessage: (postId: string) => void;
}

interface PostCardProps extends MessageCardProps {
  onRequestDialog: (request: ReactionDialogRequest) => void;
}

export const PostCard = memo(function PostCard({
  post,
  onDeleteMessage,
  onRequestDialog,
}: PostCardProps): ReactNode {
  if (post.reaction && post.song) {
    return (
      <ReactionCard reaction={post.reaction} song={post.song} onRequestDialog={onRequestDialog}>
        <SongLink summary={post.song} />
      </ReactionCard>
    );
  }
  if (post.kind === 'member_joined') return <MemberJoinedCard post={post} />;
  return <MessageCard post={post} onDeleteMessage={onDeleteMessage} />;
});

function MemberJoinedCard({ post }: { post: TalkPost }): ReactNode {
  const { t } = useTranslation('talk');
  return (
    <Card>
      <PostByline author={post.author} timestamp={post.createdAt} />
      <IconLabel icon="user-plus" label={t('joined')} />
    </Card>
  );
}

function MessageCard({ post, onDeleteMessage }: MessageCardProps): ReactNode {
  const { t } = useTranslation('talk');
  const isOwn = useUser().id === post.author?.id;
  const personModeMark = post.forPersonMode && (
    <IconLabel icon="heart" label={t('forPersonMode')} color="memory" />
  );
  return (
    <Card tone={post.forPersonMode ? 'memory' : 'neutral'}>
      <PostByline author={post.author} timestamp={post.createdAt} />
      <Text>{post.text}</Text>
      {isOwn ? (
        <PostFooter status={personModeMark}>
          <IconButton
            icon="trash-2"
            label={t('delete.label')}
            accessibilityLabel={t('delete.action')}
            onPress={() => onDeleteMessage(post.id)}
          />
        </PostFooter>
      ) : (
        personModeMark
      )}
    </Card>
  );
}
