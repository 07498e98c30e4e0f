export default {
  Parking: { as: 'resident', path: '/parking' },
  ParkingSession: {
    as: 'resident',
    path: async ({ first, householdId }) =>
      `/parking/${(await first('parkingSessions', { householdId, status: 'open' })).id}`,
  },
  OfficeVehicles: { as: 'clerk', path: '/office/vehicles' },
  OfficeSessions: { as: 'clerk', path: '/office/parking' },
  CarPark: { as: 'clerk', path: '/office/car-park' },
};
