// Preloaded into a server. Once the file `$FAIL_FLAG.<call>` exists, that call fails as on a broken or full disk.
const fs = require("node:fs");

for (const [call, code] of Object.entries({ fsyncSync: "EIO", writeSync: "ENOSPC" })) {
  const real = fs[call];
  fs[call] = (fd, ...rest) => {
    if (fd > 2 && fs.existsSync(`${process.env.FAIL_FLAG}.${call}`))
      throw Object.assign(new Error(code), { code });
    return real(fd, ...rest);
  };
}
