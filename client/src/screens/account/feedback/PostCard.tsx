import type { Feedback } from "@local-courses/core/schemas/feedback";
import { joinFacts, recentTime } from "@local-courses/core/wording/formats";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/controls/Button";
import { Card } from "../../../components/layout/Card";
import { AppText } from "../../../components/text/AppText";
import { Badge } from "../../../components/text/Badge";
import { useToday } from "../../../hooks/useNow";
import { useUser } from "../../../stores/session";

const STATUS_BADGES = { open: "plain", planned: "soon", done: "open" } as const;

export function PostCard({ post, children }: { post: Feedback; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const isStaff = useUser()?.role === "staff";
  const { course } = post;
  const time = recentTime(t, Date.parse(post.createdAt), useToday());
  return (
    <Card className="gap-2 p-3">
      <View className="flex-row flex-wrap items-center gap-2">
        <Badge kind={STATUS_BADGES[post.status]} label={t(`feedback.statuses.${post.status}`)} />
        <AppText size={14} tone="inkSoft">
          {joinFacts(
            t(`feedback.categories.${post.category}`),
            time,
            post.editedAt !== null && t("feedback.edited"),
            post.mine && t("feedback.mine"),
          )}
        </AppText>
      </View>
      {course && <AppText bold>{t("corrections.about", { title: course.title })}</AppText>}
      <AppText>{post.body}</AppText>
      {course && isStaff && (
        <Button
          kind="onCard"
          label={t("corrections.title")}
          className="self-start"
          onPress={() => navigate("CorrectCourse", { id: course.id })}
        />
      )}
      {post.reply && (
        <View className="rounded-sm bg-canvas p-3">
          <AppText size={14} bold>
            {t("feedback.reply")}
          </AppText>
          <AppText>{post.reply}</AppText>
        </View>
      )}
      {children}
    </Card>
  );
}
