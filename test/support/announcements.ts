export const recordAnnouncement = jest.fn();

beforeEach(() => recordAnnouncement.mockClear());
