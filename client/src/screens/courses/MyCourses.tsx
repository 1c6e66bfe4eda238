import { COUNTDOWN_BADGES } from "@local-courses/core/look/badges";
import { LARGE_TEXT } from "@local-courses/core/look/textSizes";
import { fromIso, koreaDay } from "@local-courses/core/rules/koreaTime";
import type { MyCourse, RegistrationMoment } from "@local-courses/core/rules/myCourses";
import { cautionTexts, clockText } from "@local-courses/core/wording/courseWording";
import { joinFacts, nearDay, shortDate } from "@local-courses/core/wording/formats";
import Bookmark from "@material-design-icons/svg/filled/bookmark_border.svg";
import Close from "@material-design-icons/svg/filled/close.svg";
import Share from "@material-design-icons/svg/filled/share.svg";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";
import { Button } from "../../components/controls/Button";
import { RowGroup } from "../../components/layout/RowGroup";
import { ScrollPage } from "../../components/layout/ScrollPage";
import { EmptyState } from "../../components/messages/EmptyState";
import { AppText } from "../../components/text/AppText";
import { Badge } from "../../components/text/Badge";
import { setApplication } from "../../services/alerts/applications";
import { useTextScale } from "../../services/textScale";
import { AppliedQuestion, useUnanswered } from "./AppliedQuestion";
import { ApplicationBadge } from "./CourseBadges";
import { shareMyCourses } from "./shareCourses";
import { useInstitutionOf } from "./useInstitutionOf";
import { useHeldCourse, useMyCourses } from "./useMyCourses";

interface RowProps {
  mine: MyCourse;
  when?: { day: string; clock?: string | null };
  detail: string;
  badge: ReactNode;
}

/** At large text the date and the badge share a line, and the title has the whole width. */
function MyCourseRow({ mine: { course }, when, detail, badge }: RowProps): ReactNode {
  const { navigate } = useNavigation();
  const stacked = useTextScale() >= LARGE_TEXT;
  return (
    <Pressable
      testID="my-course"
      role="button"
      className="min-h-12 shrink grow flex-row flex-wrap items-center gap-x-3 rounded-md p-3 active:bg-pressed"
      onPress={() => navigate("CourseDetail", { id: course.id })}
    >
      {when && (
        <View
          className={stacked ? "shrink flex-row flex-wrap items-center gap-x-2" : "min-w-[5.25rem]"}
        >
          <AppText size={14} tone="inkSoft">
            {when.day}
          </AppText>
          {when.clock ? <AppText bold>{when.clock}</AppText> : null}
        </View>
      )}
      {stacked && badge}
      <View className={stacked ? "w-full" : "flex-1"}>
        <AppText bold>{course.title}</AppText>
        <AppText size={14} tone="inkSoft">
          {detail}
        </AppText>
      </View>
      {!stacked && badge}
    </Pressable>
  );
}

function MomentBadge({ kind, at }: Omit<RegistrationMoment, "hasTime">): ReactNode {
  const { t } = useTranslation();
  if (kind === "deadline" && !at) return <Badge kind="open" label={t("courses.statuses.open")} />;
  return <Badge kind={COUNTDOWN_BADGES[kind]} label={t(`courses.${kind}`)} />;
}

function EndBadge({ status, application }: MyCourse): ReactNode {
  const { t } = useTranslation();
  if (status === "cancelled")
    return <Badge kind="urgent" label={t("courses.statuses.cancelled")} />;
  return <Badge label={t(application ? "myCourses.finished" : `courses.statuses.${status}`)} />;
}

export function MyCourses(): ReactNode {
  const { t } = useTranslation();
  const { now, registering, applied, ended } = useMyCourses();
  const unanswered = useHeldCourse(useUnanswered().courseId);
  const institutionOf = useInstitutionOf();
  const dayText = (day: string | null | undefined): string =>
    day ? (nearDay(t, day, koreaDay(now)) ?? shortDate(t, day)) : t("myCourses.undated");
  const current = registering.length + applied.length;

  return (
    <ScrollPage>
      {unanswered && (
        <View className="rounded-md border border-outline px-3 pb-1 pt-3">
          <AppliedQuestion course={unanswered} named />
        </View>
      )}
      {current + ended.length === 0 && (
        <EmptyState icon={Bookmark} title={t("myCourses.empty")} body={t("myCourses.emptyBody")} />
      )}
      {registering.length > 0 && (
        <RowGroup title={t("myCourses.registering")}>
          {registering.map(({ next: { kind, at, hasTime }, ...mine }) => (
            <MyCourseRow
              key={mine.course.id}
              mine={mine}
              when={{
                day: dayText(at && koreaDay(fromIso(at))),
                clock: at && hasTime ? clockText(t, fromIso(at)) : null,
              }}
              detail={joinFacts(institutionOf(mine.course)?.name, ...cautionTexts(t, mine.course))}
              badge={<MomentBadge kind={kind} at={at} />}
            />
          ))}
        </RowGroup>
      )}
      {applied.length > 0 && (
        <RowGroup title={t("myCourses.applied")}>
          {applied.map(({ next, ...mine }) => (
            <MyCourseRow
              key={mine.course.id}
              mine={mine}
              when={{ day: dayText(next?.date), clock: next?.start }}
              detail={joinFacts(next && t("myCourses.nextClass"), institutionOf(mine.course)?.name)}
              badge={<ApplicationBadge courseId={mine.course.id} />}
            />
          ))}
        </RowGroup>
      )}
      {current > 0 && (
        <Button
          kind="outlined"
          icon={Share}
          label={t("myCourses.share")}
          onPress={() => shareMyCourses({ registering, applied }, institutionOf)}
        />
      )}
      {ended.length > 0 && (
        <RowGroup title={t("myCourses.ended")}>
          {ended.map((mine) => (
            <View key={mine.course.id} className="flex-row items-center">
              <MyCourseRow
                mine={mine}
                detail={institutionOf(mine.course)?.name ?? ""}
                badge={<EndBadge {...mine} />}
              />
              {mine.application && (
                <Button
                  kind="bare"
                  iconOnly
                  icon={Close}
                  label={t("courses.actionOn", {
                    action: t("common.delete"),
                    title: mine.course.title,
                  })}
                  onPress={() => setApplication(mine.course, null)}
                />
              )}
            </View>
          ))}
        </RowGroup>
      )}
    </ScrollPage>
  );
}
