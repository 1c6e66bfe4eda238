import BellOff from "@material-design-icons/svg/filled/notifications_off.svg";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/controls/Button";
import { ScrollPage } from "../../../components/layout/ScrollPage";
import { Notice } from "../../../components/messages/Notice";
import { followsQuery, setFollowing } from "../../../services/alerts/follows";
import { useConnected } from "../../../stores/connection";
import { useSavedCourses } from "../../../stores/follows";
import { AlertGroup } from "./AlertGroup";
import { CourseRow } from "./CourseRow";
import { Inbox } from "./Inbox";
import { KeywordAlerts } from "./KeywordAlerts";
import { usePushPermission } from "./usePushPermission";

function FollowedCourses(): ReactNode {
  const { t } = useTranslation();
  const connected = useConnected();
  // Renewed with each list, where the follows themselves are fetched seldom.
  const { byId } = useSavedCourses();
  return (
    <AlertGroup
      title={t("alerts.follows")}
      query={useQuery(followsQuery)}
      empty={t("alerts.followsEmpty")}
      rows={(follows) =>
        follows.map(({ course }) => (
          <View key={course.id} className="flex-row items-center pr-2">
            <View className="flex-1">
              <CourseRow course={byId[course.id] ?? course} endIcon={null} />
            </View>
            <Button
              kind="bare"
              iconOnly
              icon={BellOff}
              label={t("alerts.unfollow", { title: course.title })}
              disabled={!connected}
              onPress={() => setFollowing(course.id, false)}
            />
          </View>
        ))
      }
    />
  );
}

export function Alerts(): ReactNode {
  const { t } = useTranslation();
  const { status, allow } = usePushPermission();
  return (
    <ScrollPage>
      {status && status !== "granted" && (
        <Notice
          icon={BellOff}
          text={t("alerts.permissionOff")}
          action={{ label: t("alerts.allow"), onPress: allow }}
        />
      )}
      <Inbox />
      <KeywordAlerts />
      <FollowedCourses />
    </ScrollPage>
  );
}
