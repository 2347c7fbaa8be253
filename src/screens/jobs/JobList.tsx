import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionLabel } from '../../components/Section';
import { useFormatters } from '../../hooks/useFormatters';
import { useTodayStart } from '../../store/hooks';
import type { BoardJob, JobBoard } from '../../sync/staff/jobBoard';
import { canAdvanceJob, groupJobs, type JobSection } from '../../sync/staff/jobViews';
import { JobCard } from './JobCard';
import { useJobActions } from './useJobActions';

/** A section's label, or with `job` one of its cards. */
interface Item {
  section: JobSection;
  job?: BoardJob;
}

export function JobList({ board, banners }: { board: JobBoard; banners: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDay } = useFormatters();
  const todayStart = useTodayStart();
  const { advanceJob } = useJobActions();
  const items = groupJobs(board.jobs, todayStart).flatMap((section): Item[] => [
    { section },
    ...section.jobs.map((job) => ({ section, job })),
  ]);

  function renderItem({ item: { section, job } }: { item: Item }): ReactElement {
    const { key } = section;
    if (!job) {
      const title =
        typeof key === 'number'
          ? formatRelativeDay(key, todayStart)
          : t(`staff.jobs.${key}Section`);
      return <SectionLabel title={`${title} · ${section.jobs.length}`} />;
    }
    return (
      <View className="pb-2.5">
        <JobCard
          job={job}
          canAdvance={canAdvanceJob(board.member, job)}
          isDayShown={typeof key !== 'number'}
          onOpen={() => navigation.navigate('JobDetail', { jobId: job.id })}
          onAdvance={() => advanceJob(job)}
        />
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={({ section, job }) => job?.id ?? `section:${section.key}`}
      getItemType={({ job }) => (job ? 'job' : 'label')}
      ListHeaderComponent={<View className="gap-2.5 pt-3">{banners}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
    />
  );
}
