// Automatic installation runs CocoaPods through Bundler. `pod install` needs only CocoaPods itself.
module.exports = { project: { ios: { automaticPodsInstallation: false } } };
