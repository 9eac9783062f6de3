import { describe, expect, it } from 'vitest';
import { linkAddress, typedAddress } from './addresses.ts';

describe('an address as a person types it', () => {
  it.each([
    ['hotel.com', 'https://hotel.com'],
    ['  WWW.Hotel.com/Rooms?a=1 ', 'https://www.hotel.com/Rooms?a=1'],
    ['Https://hotel.com/our rooms', 'https://hotel.com/our%20rooms'],
    ['hotel.com:8080/x', 'https://hotel.com:8080/x'],
    ['gasthof-müller.de', 'https://gasthof-müller.de'],
    ['medium.com/@anna', 'https://medium.com/@anna'],
    ['info@hotel.com', 'mailto:info@hotel.com'],
    ['mailto:info@hotel.com?subject=Room', 'mailto:info@hotel.com?subject=Room'],
    ['+39 055 123-4567', 'tel:+390551234567'],
    ['+49 (0) 30/123456', 'tel:+4930123456'],
    ['(555) 123.4567', 'tel:5551234567'],
    ['/rooms#suite', '/rooms#suite'],
  ])('reads %s as %s', (typed, address) => expect(typedAddress(typed)).toBe(address));

  it.each(['', 'our rooms', 'hotel', 'https://', 'https://my hotel.com', '12', 'javascript:alert(1)', 'file:///a.pdf'])(
    'refuses "%s"',
    (typed) => expect(typedAddress(typed)).toBeNull(),
  );
});

describe('an address in HTML', () => {
  it.each(['rooms.html', '../menu.pdf', '?page=2', '#booking', 'tel:+39055'])('keeps %s as it is', (address) =>
    expect(linkAddress(address)).toBe(address),
  );

  it.each(['java\nscript:alert(1)', '\u0001javascript:alert(1)', 'vbscript:x', 'data:text/html,x', 'blob:x'])(
    'drops %j',
    (address) => expect(linkAddress(address)).toBeNull(),
  );
});
