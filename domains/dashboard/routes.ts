/** Each card opens its module filtered to what the card counts. */
export const dashboardRoutes = {
  board: '/attendance/board',
  collections: '/fees/day-book',
  admissions: '/reports/admissions',
  followUps: '/enquiries?filter=due',
  corrections: '/attendance/corrections',
  leaveRequests: '/leave?view=requests',
  away: '/leave?view=away',
  dueTasks: '/work?filter=due',
  worksheet: '/worksheet',
  teamWorksheets: '/worksheets/team',
};
