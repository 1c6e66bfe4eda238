import BellOff from "@material-design-icons/svg/filled/notifications_off.svg";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { followsQuery, setFollowing } from "../../services/alerts/follows";
import { useConnected } from "../../stores/connection";
import { Button } from "../controls/Button";
import { AlertGroup } from "./AlertGroup";
import { CourseRow } from "./CourseRow";

export function FollowedCourses(): ReactNode {
  const { t } = useTranslation();
  const connected = useConnected();
  return (
    <AlertGroup
      title={t("alerts.follows")}
      query={useQuery(followsQuery)}
      empty={t("alerts.followsEmpty")}
      rows={(follows) =>
        follows.map(({ course }) => (
          <View key={course.id} className="flex-row items-center pr-2">
            <View className="flex-1">
              <CourseRow course={course} endIcon={null} />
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
