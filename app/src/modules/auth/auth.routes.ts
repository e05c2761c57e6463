import type { RouteTable } from '../../shared/routes/routes.type';

const loadSignIn = () => import('./screens/sign-in/sign-in.screen');
const loadProfile = () => import('./screens/profile/profile.screen');

export const signedOutRoutes: RouteTable = { SignIn: { load: loadSignIn } };

export const newRiderRoutes: RouteTable = {
  ProfileSetup: { load: loadProfile },
};

export const accountRoutes: RouteTable = {
  SignInAgain: { load: loadSignIn, title: 'auth.signInAgain', task: true },
  EditProfile: { load: loadProfile, title: 'auth.editProfile' },
  ChangeEmail: {
    load: () => import('./screens/change-email/change-email.screen'),
    title: 'auth.newEmail.title',
  },
  Phones: {
    load: () => import('./screens/phones/phones.screen'),
    title: 'auth.phones.title',
  },
};
