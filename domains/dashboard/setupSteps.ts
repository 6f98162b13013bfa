import Building2 from 'lucide-react-native/icons/building-2';
import FileUp from 'lucide-react-native/icons/file-up';
import Layers from 'lucide-react-native/icons/layers';
import MailPlus from 'lucide-react-native/icons/mail-plus';

import type { DashboardSetup } from '@/core/api/generated/endpoints';

/** In dependency order: a section lists its faculty, and a student joins a section. */
export function listSetupSteps({ departmentCount, sectionCount, hasColleagues, hasStudents }: DashboardSetup) {
  return [
    {
      title: 'Add departments',
      hint: 'Such as Physics or Commerce',
      result: `${departmentCount} added`,
      isDone: departmentCount > 0,
      icon: Building2,
      route: '/departments',
    },
    {
      title: 'Invite staff',
      hint: 'They get a link by email',
      result: 'Invited',
      isDone: hasColleagues,
      icon: MailPlus,
      route: '/staff',
    },
    {
      title: 'Create sections',
      hint: 'Course, year and faculty',
      result: `${sectionCount} created`,
      isDone: sectionCount > 0,
      icon: Layers,
      route: '/sections',
    },
    {
      title: 'Add students',
      hint: 'One by one, or from a spreadsheet',
      result: 'Added',
      isDone: hasStudents,
      icon: FileUp,
      route: '/students',
    },
  ];
}

export function isSetupComplete(setup: DashboardSetup) {
  return listSetupSteps(setup).every((step) => step.isDone);
}
