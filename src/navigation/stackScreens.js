import { NewPasswordScreen } from "@/screens/auth/NewPasswordScreen";
import { SignInCodeScreen } from "@/screens/auth/SignInCodeScreen";
import { SignInScreen } from "@/screens/auth/SignInScreen";
import { WelcomeScreen } from "@/screens/auth/WelcomeScreen";
import { CareNotesFormScreen } from "@/screens/dogs/CareNotesFormScreen";
import { CareNotesScreen } from "@/screens/dogs/CareNotesScreen";
import { DogFormScreen } from "@/screens/dogs/DogFormScreen";
import { DogListScreen } from "@/screens/dogs/DogListScreen";
import { EntryScreen } from "@/screens/entry/EntryScreen";
import { AppointmentScreen } from "@/screens/health/AppointmentScreen";
import { MedicalRecordScreen } from "@/screens/health/MedicalRecordScreen";
import { VaccinationScreen } from "@/screens/health/VaccinationScreen";
import { VetSummaryScreen } from "@/screens/health/VetSummaryScreen";
import { MedicationFormScreen } from "@/screens/medications/MedicationFormScreen";
import { MedicationScreen } from "@/screens/medications/MedicationScreen";
import { MedicationsScreen } from "@/screens/medications/MedicationsScreen";
import { JoinScreen } from "@/screens/members/JoinScreen";
import { MembersScreen } from "@/screens/members/MembersScreen";
import { DeleteAccountScreen } from "@/screens/settings/DeleteAccountScreen";
import { DisplayNameScreen } from "@/screens/settings/DisplayNameScreen";
import { ErrorLogScreen } from "@/screens/settings/ErrorLogScreen";
import { ExportDataScreen } from "@/screens/settings/ExportDataScreen";
import { PottyRoutineScreen } from "@/screens/settings/PottyRoutineScreen";
import { RemindersScreen } from "@/screens/settings/RemindersScreen";
import { SettingsScreen } from "@/screens/settings/SettingsScreen";
import { SyncStatusScreen } from "@/screens/settings/SyncStatusScreen";
import { TimerScreen } from "@/screens/timer/TimerScreen";
import { CommandScreen } from "@/screens/training/CommandScreen";
import { GoodCitizenItemScreen } from "@/screens/training/GoodCitizenItemScreen";
import { GoodCitizenScreen } from "@/screens/training/GoodCitizenScreen";
import { PracticeScreen } from "@/screens/training/PracticeScreen";
import { EvidenceScreen } from "@/screens/trends/EvidenceScreen";
import { DogTabs } from "./DogTabs";
import { ROUTES } from "./routeNames";

// A pushed screen that looks like a modal. After a native modal, iOS would present every later screen, such as
// one opened by a notification, as a page sheet, and refuse to show a Sheet during that transition.
const MODAL = { animation: "slide_from_bottom", animationDuration: 300, gestureEnabled: false };

const SIGNED_OUT_SCREENS = [
  { name: ROUTES.signIn, component: SignInScreen },
  { name: ROUTES.signInCode, component: SignInCodeScreen },
];

const DOG_SCREENS = [
  { name: ROUTES.dogTabs, component: DogTabs },
  { name: ROUTES.entry, component: EntryScreen, options: MODAL },
  { name: ROUTES.timer, component: TimerScreen, options: MODAL },
  { name: ROUTES.evidence, component: EvidenceScreen },
  { name: ROUTES.pottyRoutine, component: PottyRoutineScreen, options: MODAL },
  { name: ROUTES.members, component: MembersScreen },
  { name: ROUTES.careNotes, component: CareNotesScreen },
  { name: ROUTES.careNotesForm, component: CareNotesFormScreen, options: MODAL },
  { name: ROUTES.vaccination, component: VaccinationScreen, options: MODAL },
  { name: ROUTES.medicalRecord, component: MedicalRecordScreen, options: MODAL },
  { name: ROUTES.appointment, component: AppointmentScreen, options: MODAL },
  { name: ROUTES.medications, component: MedicationsScreen },
  { name: ROUTES.medication, component: MedicationScreen },
  { name: ROUTES.medicationForm, component: MedicationFormScreen, options: MODAL },
  { name: ROUTES.vetSummary, component: VetSummaryScreen },
  { name: ROUTES.practice, component: PracticeScreen, options: MODAL },
  { name: ROUTES.command, component: CommandScreen },
  { name: ROUTES.goodCitizen, component: GoodCitizenScreen },
  { name: ROUTES.goodCitizenItem, component: GoodCitizenItemScreen, options: MODAL },
  { name: ROUTES.exportData, component: ExportDataScreen },
];

const ACCOUNT_SCREENS = [
  { name: ROUTES.dogList, component: DogListScreen },
  { name: ROUTES.dogForm, component: DogFormScreen, options: MODAL },
  { name: ROUTES.settings, component: SettingsScreen },
  { name: ROUTES.syncStatus, component: SyncStatusScreen },
  { name: ROUTES.displayName, component: DisplayNameScreen, options: MODAL },
  { name: ROUTES.join, component: JoinScreen, options: MODAL },
  { name: ROUTES.errorLog, component: ErrorLogScreen },
  { name: ROUTES.deleteAccount, component: DeleteAccountScreen },
  { name: ROUTES.reminders, component: RemindersScreen },
];

/** The screens that exist at each stage from selectSessionStage. The first is that stage's home. */
export const SCREENS_BY_STAGE = {
  signedOut: SIGNED_OUT_SCREENS,
  needsName: [{ name: ROUTES.welcome, component: WelcomeScreen }],
  needsPassword: [{ name: ROUTES.newPassword, component: NewPasswordScreen }],
  noDogSelected: ACCOUNT_SCREENS,
  dogSelected: [...DOG_SCREENS, ...ACCOUNT_SCREENS],
};
