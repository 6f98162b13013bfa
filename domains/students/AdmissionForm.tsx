import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { Avatar } from '@/components/base/Avatar';
import { Notice } from '@/components/feedback/Notice';
import { useCreatedToast } from '@/components/feedback/useCreatedToast';
import { FormScreen } from '@/components/forms/FormScreen';
import { StepButtons } from '@/components/forms/StepButtons';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { ProgressBar } from '@/components/meters/ProgressBar';
import { type Course, type Enquiry, useAdmitStudentMutation } from '@/core/api/generated/endpoints';
import { formatDate } from '@/core/format/dates';
import { joinDetails } from '@/core/format/text';
import { useAppForm } from '@/core/forms/useAppForm';
import { useToday } from '@/core/session/clock';

import { CourseFields } from './CourseFields';
import { DuplicateWarning } from './DuplicateWarning';
import { AdmissionDateField, GuardianFields, PersonalFields } from './StudentFields';
import { findOfferedCourse } from './rules';
import { type Admission, admissionSchema } from './schemas';
import { STEP_COUNT, useAdmissionSteps } from './useAdmissionSteps';
import { studentErrorMessages } from './wording';

function AdmissionSummary({ details }: { details: Admission }) {
  return (
    <ListGroup>
      <ListRow
        title={details.name}
        subtitle={joinDetails(details.dob && `Born ${formatDate(details.dob)}`, details.phone)}
        leading={<Avatar name={details.name} />}
      />
      <ListRow
        title={details.guardianName}
        subtitle={joinDetails('Guardian', details.guardianPhone)}
        leading={<Avatar name={details.guardianName} tone="neutral" />}
      />
    </ListGroup>
  );
}

export function AdmissionForm({ courses, enquiry }: { courses: Course[]; enquiry?: Enquiry }) {
  const showCreatedToast = useCreatedToast();
  const [admitStudent] = useAdmitStudentMutation();
  const form = useAppForm({
    schema: admissionSchema,
    defaultValues: {
      name: enquiry?.name ?? '',
      dob: '',
      gender: '',
      phone: enquiry?.phone ?? '',
      email: enquiry?.email ?? '',
      address: '',
      guardianName: '',
      guardianPhone: '',
      course: findOfferedCourse(courses, enquiry?.course),
      sectionId: '',
      admissionDate: useToday(),
    },
    draftKey: enquiry ? `admission:${enquiry.id}` : 'admission',
    errorMessages: studentErrorMessages,
    async onSubmit({ course: _course, ...details }, id) {
      const newStudent = { ...details, id, enquiryId: enquiry?.id };
      const student = await admitStudent({ newStudent }).unwrap();
      showCreatedToast(`Admitted as ${student.admissionNo}`, newStudent, student);
      router.replace(`/students/${student.id}`);
    },
  });
  const { step, stepIndex, setStepIndex, completeStep } = useAdmissionSteps(form);

  function discardChanges() {
    setStepIndex(0);
    form.discardChanges();
  }

  return (
    <FormScreen
      form={{ ...form, discardChanges }}
      title="New admission"
      subtitle={joinDetails(`Step ${stepIndex + 1} of ${STEP_COUNT}`, step.title)}
      submitLabel={step.actionLabel}
      toolbar={<ProgressBar percentage={((stepIndex + 1) / STEP_COUNT) * 100} />}
      footer={
        <StepButtons
          nextLabel={step.actionLabel}
          isBusy={form.isSubmitting}
          onNext={completeStep}
          onPrevious={stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined}
        />
      }
    >
      {step.id === 'personal' && enquiry && (
        <Notice tone="primary" icon={Sparkles} message={`Filled in from ${enquiry.name}’s enquiry`} />
      )}
      {step.id === 'personal' && <PersonalFields form={form} />}
      {step.id === 'guardian' && <GuardianFields form={form} />}
      {step.id === 'course' && (
        <>
          <CourseFields form={form} courses={courses} />
          <AdmissionDateField form={form} hint="The student is on class rosters from this date." />
          <AdmissionSummary details={form.getValues()} />
        </>
      )}
      {step.id !== 'personal' && !form.isSubmitting && !form.isSubmitted() && (
        <DuplicateWarning details={form.getValues()} />
      )}
    </FormScreen>
  );
}
