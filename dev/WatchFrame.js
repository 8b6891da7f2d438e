const DIAMETERS_DP = [192, 227];

/** A round display of `requestedDiameter`, with links to the common sizes. Below the smallest, it takes the largest. */
export function WatchFrame({ requestedDiameter, children }) {
  const diameter = requestedDiameter >= DIAMETERS_DP[0] ? requestedDiameter : DIAMETERS_DP.at(-1);
  return (
    <div className="watch-page">
      <section aria-label="Watch display" className="watch-display" style={{ width: diameter, height: diameter }}>
        {children}
      </section>
      <nav aria-label="Display size">
        {DIAMETERS_DP.map((size) => (
          <a key={size} href={`?watch&size=${size}`} aria-current={size === diameter}>
            {size} dp
          </a>
        ))}
      </nav>
    </div>
  );
}
