import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { showErrorToast } from '@/components/ui/toast';
import { NOTIFICATION_SOURCE_TABLES, reconcileNotifications } from '@/storage/notificationReconciler';

import { useForegroundEffect } from './useForegroundEffect';
import { useRuntime } from './useRuntime';

/** Keeps the scheduled notifications in step with the database, the date, the time zone and the permission. */
export function useNotificationSchedule(): void {
  const { database, services } = useRuntime();
  const isFirstRunRef = useRef(true);
  const { mutate: reconcileSchedule } = useMutation({
    // Mutations in one scope run one after another.
    scope: { id: 'notifications' },
    async mutationFn() {
      // After a force stop or a transfer to a new phone, Android still lists notifications whose alarms are gone.
      const options = { reschedulesAll: isFirstRunRef.current };
      await reconcileNotifications(database, services.notifications, Date.now, options);
      isFirstRunRef.current = false;
    },
    onError: () => showErrorToast('Reminders couldn’t be updated. Labkin will try again when you next open it.'),
    gcTime: 0,
  });

  useForegroundEffect(reconcileSchedule);
  useEffect(
    () =>
      database.subscribe((tableNames) => {
        if (NOTIFICATION_SOURCE_TABLES.some((name) => tableNames.has(name))) reconcileSchedule();
      }),
    [database, reconcileSchedule],
  );
}
