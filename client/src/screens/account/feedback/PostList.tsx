import type { Feedback } from "@local-courses/core/schemas/feedback";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/controls/Button";
import { PagedCards } from "../../../components/layout/PagedCards";
import { useWrite } from "../../../hooks/useWrite";
import { POSTS_KEY, deletePost, fetchPosts } from "../../../services/feedback";
import { useUser } from "../../../stores/session";
import { PostCard } from "./PostCard";

function PostActions({ post }: { post: Feedback }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isStaff = useUser()?.role === "staff";
  const deletion = useWrite(() => deletePost(post), {
    title: t("feedback.deleteQuestion"),
    action: t("common.delete"),
  });
  if (!post.mine && !isStaff) return null;
  const { id } = post;
  const { disabled } = deletion;
  return (
    <View className="flex-row flex-wrap justify-end gap-2">
      <Button kind="onCard" label={t("common.delete")} {...deletion} />
      {post.mine && (
        <Button
          kind="onCard"
          label={t("common.edit")}
          disabled={disabled}
          onPress={() => navigate("EditFeedback", { id })}
        />
      )}
      {isStaff && (
        <Button
          label={t("feedback.answer")}
          disabled={disabled}
          onPress={() => navigate("AnswerFeedback", { id })}
        />
      )}
    </View>
  );
}

export function PostList({
  status,
  empty,
}: {
  status?: Feedback["status"];
  empty: ReactNode;
}): ReactNode {
  return (
    <PagedCards
      queryKey={[POSTS_KEY, status]}
      fetchPage={(cursor) => fetchPosts({ cursor, status })}
      cards={({ posts }) =>
        posts.map((post) => (
          <PostCard key={post.id} post={post}>
            <PostActions post={post} />
          </PostCard>
        ))
      }
      empty={empty}
    />
  );
}
